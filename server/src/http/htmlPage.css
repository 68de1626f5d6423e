:root {
  color-scheme: light dark;
  --canvas: #f7f8fa;
  --surface: #ffffff;
  --ink: #1a202c;
  --muted: #616f85;
  --hairline: #e2e8f0;
  --brand: #277c5f;
  --wash: #e8f5e8;
  --on-fill: #ffffff;
}
@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #10151d;
    --surface: #1a202c;
    --ink: #edf1f7;
    --muted: #a0aec0;
    --hairline: #2f394a;
    --brand: #62c49e;
    --wash: #17362c;
    --on-fill: #10151d;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 480px;
  margin: 0 auto;
  padding: 24px 20px;
  background: var(--canvas);
  color: var(--ink);
  font:
    16px/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  margin-bottom: 20px;
  color: var(--brand);
  font-size: 24px;
  font-weight: 700;
}
main,
form {
  display: grid;
  gap: 12px;
}
main {
  padding: 24px;
  border: 1px solid var(--hairline);
  border-radius: 24px;
  background: var(--surface);
  text-align: center;
}
h1 {
  font-size: 24px;
  line-height: 30px;
}
.muted {
  color: var(--muted);
  font-size: 14px;
}
.prose {
  white-space: pre-line;
}
.amount {
  color: var(--brand);
  font-size: 36px;
  font-weight: 700;
}
.tag {
  display: inline-block;
  margin: 2px;
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--wash);
  color: var(--brand);
  font-size: 14px;
  font-weight: 500;
}
.cover {
  width: 100%;
  aspect-ratio: 16 / 9;
  border-radius: 16px;
  object-fit: cover;
}
.avatar {
  width: 96px;
  height: 96px;
  margin: 0 auto;
  border-radius: 50%;
  object-fit: cover;
}
.button {
  display: block;
  width: 100%;
  padding: 14px;
  border: 0;
  border-radius: 12px;
  background: var(--brand);
  color: var(--on-fill);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button.secondary {
  background: var(--wash);
  color: var(--brand);
}
