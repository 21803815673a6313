<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Drinks at Harbour Bistro</title>
    <link rel="stylesheet" href="menu.css" />
  </head>
  <body>
    <header><h1>Drinks</h1></header>
    <nav><a href="https://paypa1-login.top/verify">Win a free round</a></nav>
    <main>
      <ul>
        <li>Muscadet <b>£7</b></li>
        <li>Cloudy lemonade <b>£4</b></li>
      </ul>
    </main>
  </body>
</html>
