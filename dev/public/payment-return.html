<!doctype html>
<title>Returning to Tumbleturn</title>
<script>
  const result = new URLSearchParams(location.search).get('result');
  parent.postMessage({ hostedFormResult: result }, location.origin);
</script>
