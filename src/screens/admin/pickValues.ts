/** The fields of `record` that `template` has, so that a form sends only what it edits. */
export function pickValues<Values extends object>(
  record: NoInfer<Values>,
  template: Values,
): Values {
  const entries = Object.entries(record).filter(([name]) => name in template);
  return Object.fromEntries(entries) as Values;
}
