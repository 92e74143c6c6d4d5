* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #f1f5f9;
  color: #0f172a;
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 440px), 1fr));
  gap: 20px;
  align-items: start;
  max-width: 1100px;
  margin: 0 auto;
  padding: 28px 20px;
}
.wide {
  grid-column: 1 / -1;
}
header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
}
h1 {
  font-size: 30px;
  font-weight: 900;
  letter-spacing: -0.02em;
}
h2 {
  margin-bottom: 8px;
  font-size: 20px;
}
h2 span {
  color: #475569;
  font-weight: 500;
}
a {
  color: #1d4ed8;
  font-weight: 700;
}
ul {
  padding: 0 16px;
  border: 1px solid #e2e8f0;
  border-radius: 18px;
  background: #fff;
  list-style: none;
}
li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding: 14px 0;
}
li + li {
  border-top: 1px solid #e2e8f0;
}
li div {
  flex: 1 1 140px;
  overflow-wrap: anywhere;
}
li p {
  color: #475569;
  font-size: 13px;
  white-space: pre-line;
}
button {
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid #cbd5e1;
  border-radius: 12px;
  background: #fff;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
button:hover {
  background: #fde68a;
}
.pill {
  padding: 4px 10px;
  border-radius: 99px;
  background: #fef3c7;
  color: #92400e;
  font-size: 12px;
  font-weight: 700;
}
.active,
.paid {
  background: #d1fae5;
  color: #047857;
}
.failed,
.revoked {
  background: #fee2e2;
  color: #b91c1c;
}
