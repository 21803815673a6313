<!doctype html>
<title>Please wait</title>
<p style="margin: 20px; font-family: sans-serif">Taking you to your page…</p>
<script>
  location.href = 'https://www.harbourbistro.com/';
</script>
