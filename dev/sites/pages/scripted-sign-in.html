<!doctype html>
<title>Your parcel</title>
<body style="margin: 20px; font-family: sans-serif">
  <h1>Your parcel is waiting</h1>
  <script>
    setTimeout(() => {
      const field = document.createElement('input');
      document.body.append(field);
      setTimeout(() => (field.type = 'password'));
    });
  </script>
</body>
