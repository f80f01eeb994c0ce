export function showSystemToast(_title: string, _failed: boolean): boolean {
  return false;
}
