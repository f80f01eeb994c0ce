const KEY = "shelf.token";

// Another tab has signed in or out. This one starts over, so it never mixes two accounts.
window.addEventListener("storage", (event) => {
  if (event.key === KEY) window.location.reload();
});

export function readToken(): string | null {
  return localStorage.getItem(KEY);
}

export function saveToken(token: string): void {
  localStorage.setItem(KEY, token);
}

export async function deleteToken(): Promise<void> {
  localStorage.removeItem(KEY);
}
