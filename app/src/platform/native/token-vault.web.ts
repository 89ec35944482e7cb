/** In a browser the refresh token lives in an HttpOnly cookie, which scripts never see. */
export const useCookie: boolean = true;

export async function readRefreshToken(): Promise<string | undefined> {
  return undefined;
}

export async function saveRefreshToken(): Promise<void> {}
