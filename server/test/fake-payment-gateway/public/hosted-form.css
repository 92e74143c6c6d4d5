* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: #fff;
  color: #0f172a;
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
}
main {
  max-width: 430px;
  margin: 0 auto;
  padding: 20px;
}
header {
  display: flex;
  align-items: center;
  gap: 6px;
  color: #475569;
  font-size: 13px;
  font-weight: 600;
}
header svg {
  width: 18px;
  fill: none;
  stroke: #047857;
  stroke-width: 2;
}
.pill {
  margin-left: auto;
  padding: 4px 10px;
  border-radius: 99px;
  background: #fef3c7;
  color: #92400e;
  font-size: 12px;
}
h1 {
  margin: 18px 0 4px;
  font-size: 26px;
  font-weight: 800;
  letter-spacing: -0.02em;
}
.lead {
  color: #475569;
}
.total {
  margin-top: 12px;
  padding: 18px;
  border-radius: 18px;
  background: linear-gradient(135deg, #4f46e5, #312e81);
  color: #fff;
}
.total strong {
  display: block;
  font-size: 32px;
  letter-spacing: -0.02em;
}
aside {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 16px 0;
  padding: 12px;
  border-radius: 14px;
  background: #fffbeb;
}
aside p {
  width: 100%;
  color: #92400e;
  font-size: 13px;
  font-weight: 600;
}
aside button {
  flex: 1;
  min-height: 44px;
  border: 1px solid #fcd34d;
  border-radius: 10px;
  background: #fff;
  color: #78350f;
  font-size: 14px;
}
.columns {
  display: grid;
  grid-template-columns: 2fr 3fr;
  gap: 12px;
}
.field {
  margin-bottom: 14px;
}
.field label {
  display: block;
  margin-bottom: 6px;
  font-size: 13px;
  font-weight: 600;
}
.field input {
  width: 100%;
  height: 50px;
  padding: 0 14px;
  border: 1px solid #cbd5e1;
  border-radius: 12px;
  font: inherit;
  font-size: 16px;
}
.field input[aria-invalid='true'] {
  border-color: #b91c1c;
}
:focus-visible {
  outline: 2px solid #4f46e5;
  outline-offset: 1px;
}
.error {
  color: #b91c1c;
  font-size: 13px;
}
.error:not(:empty) {
  margin-top: 4px;
}
details {
  border-radius: 12px;
  background: #f1f5f9;
  color: #334155;
  font-size: 13px;
}
summary {
  padding: 14px;
  font-weight: 600;
  cursor: pointer;
}
details ul {
  display: grid;
  gap: 6px;
  padding: 0 14px 14px 32px;
}
.consent {
  display: flex;
  gap: 12px;
  min-height: 44px;
  margin-top: 14px;
  font-size: 14px;
}
.consent input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: #4f46e5;
}
button {
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
.primary,
.secondary {
  width: 100%;
  height: 52px;
  border: 0;
  border-radius: 14px;
  font-size: 16px;
}
.primary {
  margin: 14px 0 4px;
  background: #4f46e5;
  color: #fff;
}
.secondary {
  background: none;
  color: #475569;
}
