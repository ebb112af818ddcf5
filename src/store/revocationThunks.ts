import { getRequestHeaders, type RequestContext } from "@/api/requestContext";
import type { TokenStorage } from "@/device/types";
import { withTimeout } from "@/utils/withTimeout";
import type { AppThunk } from "./rootReducer";

const REVOCATION_TIMEOUT_MS = 15_000;

async function readTokens(storage: TokenStorage): Promise<string[]> {
  return (await storage.readToken())?.split(" ") ?? [];
}

function writeTokens(storage: TokenStorage, tokens: string[]): Promise<void> {
  return tokens.length > 0 ? storage.writeToken(tokens.join(" ")) : storage.deleteToken();
}

/** Resolves to whether the session is gone. RTK Query would send the current token instead. */
async function revokeToken(context: RequestContext, token: string): Promise<boolean> {
  const request = new Request(`${context.device.apiUrl}/auth/sign-out`, {
    method: "POST",
    headers: getRequestHeaders(context, token),
  });
  const response = await withTimeout(fetch(request), REVOCATION_TIMEOUT_MS).catch(() => null);
  return response?.status === 204 || response?.status === 401;
}

/** Keeps the current token, in secure storage, until the server can be told of the sign-out. */
export function deferRevocation(): AppThunk {
  return async (_dispatch, getState, { device: { signedOutTokenStorage: storage } }) => {
    const { token } = getState().session;
    if (token)
      await Promise.allSettled([writeTokens(storage, [...(await readTokens(storage)), token])]);
  };
}

export function sendDeferredRevocations(): AppThunk {
  return async (_dispatch, _getState, context) => {
    const storage = context.device.signedOutTokenStorage;
    for (const token of await readTokens(storage)) {
      if (!(await revokeToken(context, token))) return;
      const remainingTokens = (await readTokens(storage)).filter((other) => other !== token);
      await Promise.allSettled([writeTokens(storage, remainingTokens)]);
    }
  };
}
