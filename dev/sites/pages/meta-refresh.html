<!doctype html>
<meta http-equiv="refresh" content="0; url=https://www.harbourbistro.com/" />
<title>Moved</title>
