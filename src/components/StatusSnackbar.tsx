export function StatusSnackbar() {
  return null;
}
