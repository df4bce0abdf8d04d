.sign-in {
  display: grid;
  place-items: center;
  min-height: 100dvh;
  padding: 16px;
}

.sign-in .card {
  width: min(100%, 400px);
  padding: 32px;
  overflow-wrap: anywhere;
}

.sign-in form {
  gap: 16px;
}
