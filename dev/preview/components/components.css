.fill-parent {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.gradient {
  z-index: -1;
  border-radius: inherit;
  pointer-events: none;
}

.gallery {
  overflow: hidden;
  outline: none;
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.date-picker {
  display: grid;
  place-content: center;
  background: #0008;
}

.date-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 8px;
  padding: 20px;
  border-radius: 20px;
  background: light-dark(#fff, #15232d);
  color: light-dark(#10242f, #edf4f8);
}

.date-picker label {
  display: grid;
  grid-column: span 2;
  gap: 12px;
  font: 18px Figtree-Bold;
}

.date-picker input {
  padding: 12px;
  border: 1px solid #758b99;
  border-radius: 12px;
  background: none;
  font: 16px Figtree-Regular;
}

.date-picker button {
  min-height: 48px;
  border: 0;
  background: none;
  color: light-dark(#0b6aa0, #6fc3f2);
  font: 16px Figtree-Bold;
  cursor: pointer;
}
