label {
  margin-bottom: -4px;
  font-size: 0.875rem;
  font-weight: 600;
}

input,
button {
  width: 100%;
  min-height: 48px;
  padding: 10px 16px;
  font: inherit;
}

input {
  border: 1px solid var(--secondary-text);
  border-radius: 12px;
  background: var(--card);
  color: inherit;
}

input[aria-invalid] {
  border-color: var(--danger);
}

#code {
  font-size: 1.375rem;
  letter-spacing: 0.3em;
  text-align: center;
}

button {
  border: 1px solid transparent;
  border-radius: 24px;
  background: var(--accent);
  color: var(--text-on-accent);
  font-weight: 600;
  cursor: pointer;
}

button:active {
  transform: scale(0.97);
}

button.danger {
  background: var(--danger);
}

button.secondary {
  border-color: var(--border);
  background: var(--card);
  color: var(--text);
}

form a {
  justify-self: center;
}

.error {
  color: var(--danger);
  font-size: 0.875rem;
}
