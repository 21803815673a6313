<!doctype html>
<title>Sign in</title>
<body style="margin: 20px; font-family: sans-serif">
  <h1>Sign in</h1>
  <form method="post">
    <p>
      <label>Email <input name="email" type="email" /></label>
    </p>
    <p>
      <label>Password <input name="password" type="password" /></label>
    </p>
    <button>Sign in</button>
  </form>
</body>
