body {
  margin: 0;
  background: #e3e9ed;
  color: #10242f;
  font: 15px/20px Figtree-Regular;
}

main {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100vh;
  overflow: clip;
}

iframe {
  flex: none;
  width: 390px;
  height: 844px;
  border: 10px solid #10242f;
  border-radius: 54px;
  background: #0b6aa0;
  box-shadow: 0 16px 48px #10242f40;
}

aside {
  box-sizing: border-box;
  width: 344px;
  max-height: calc(100vh - 32px);
  padding: 20px 20px 8px;
  overflow-y: auto;
  border-radius: 20px;
  background: white;
}

h1 {
  margin: 0;
  color: #0b6aa0;
  font: 28px/32px Figtree-ExtraBold;
}

p {
  margin: 4px 0 16px;
  color: #506572;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 46px;
  border-top: 1px solid #dae5ec;
  font-family: Figtree-SemiBold;
  cursor: pointer;
}

select,
input[type='number'] {
  box-sizing: border-box;
  width: 220px;
  padding: 6px 8px;
  border: 1px solid #758b99;
  border-radius: 8px;
  background: white;
  font: 14px Figtree-Regular;
}

input:invalid {
  outline: 2px solid #b3261e;
}

input[type='checkbox'] {
  width: 20px;
  height: 20px;
  accent-color: #0b6aa0;
}
