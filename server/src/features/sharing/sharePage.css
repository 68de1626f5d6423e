body > main {
  gap: 16px;
}
svg.cover {
  background: var(--wash);
  color: var(--brand);
}
.far-hills {
  fill: color-mix(in srgb, var(--brand) 30%, var(--wash));
}
.near-hills {
  fill: color-mix(in srgb, var(--brand) 62%, var(--wash));
}
a.button {
  position: sticky;
  bottom: 16px;
  /* Hides the content that scrolls behind the button. */
  box-shadow: 0 0 0 16px var(--surface);
}
div.avatar {
  display: grid;
  place-content: center;
  background: var(--wash);
  color: var(--brand);
  font-size: 40px;
  font-weight: 600;
}
h2 {
  margin-top: 8px;
  font-size: 18px;
  text-align: left;
}
.rows {
  padding: 0 16px;
  border: 1px solid var(--hairline);
  border-radius: 16px;
  text-align: left;
}
.rows > * {
  display: grid;
  padding: 12px 0;
  color: inherit;
  text-decoration: none;
}
.rows > * + * {
  border-top: 1px solid var(--hairline);
}
.rows strong {
  font-weight: 600;
}
.rows a strong {
  color: var(--brand);
}
.description {
  text-align: left;
}
