<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Harbour Bistro</title>
    <link rel="stylesheet" href="menu.css" />
  </head>
  <body>
    <header><h1>Harbour Bistro</h1></header>
    <nav>
      <a href="#mains">Mains</a>
      <a href="drinks" target="_blank">Drinks</a>
      <a href="menu.pdf" download>PDF menu</a>
      <a href="tel:+15555550100">Call us</a>
    </nav>
    <main>
      <p id="special">Ask us for today’s special.</p>
      <h2>Starters</h2>
      <ul>
        <li>Smoked haddock chowder <b>£8</b></li>
        <li>Crab on sourdough <b>£11</b></li>
      </ul>
      <img src="fish.svg" alt="A whole fish on a plate" width="320" height="110" />
      <h2 id="mains">Mains</h2>
      <ul>
        <li>Fish &amp; chips <b>£17</b></li>
        <li>Moules marinière <b>£19</b></li>
        <li>Leek and cheddar pie <b>£15</b></li>
      </ul>
    </main>
    <script>
      document.getElementById('special').textContent = 'Today’s special is grilled mackerel.';
    </script>
  </body>
</html>
