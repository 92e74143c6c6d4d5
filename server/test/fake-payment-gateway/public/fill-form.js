/* global document */
for (const button of document.querySelectorAll('button[data-values]')) {
  button.addEventListener('click', () => {
    for (const [name, value] of Object.entries(JSON.parse(button.dataset.values))) {
      const input = button.form.elements.namedItem(name);
      if (input) input.value = value;
    }
  });
}
