body {
  margin: 0;
  background: #fbf6ec;
  color: #1d2b36;
  font:
    17px/1.4 Georgia,
    serif;
}
header {
  padding: 20px 20px 32px;
  background: #12405c url(waves.svg) repeat-x bottom;
  color: #fff;
}
h1 {
  margin: 0;
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  padding: 12px 20px 0;
}
nav > a[href] {
  color: #12405c;
}
main {
  padding: 0 20px 20px;
}
ul {
  padding: 0;
}
li {
  display: flex;
  justify-content: space-between;
  padding: 6px 0;
  border-bottom: 1px dotted #b9ab90;
}
