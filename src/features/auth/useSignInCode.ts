import { useVerifyCodeMutation } from "@/api/generated/endpoints";
import { useAppDispatch } from "@/store/hooks";
import { startSession } from "@/store/sessionThunks";
import { useCodeEntry, type CodeEntry } from "./useCodeEntry";

export function useSignInCode(phone: string): CodeEntry {
  const dispatch = useAppDispatch();
  const [verifyCode] = useVerifyCodeMutation();

  return useCodeEntry(phone, "sign_in", async (code) => {
    const { data, error } = await verifyCode({ codeVerification: { phone, code } });
    if (data) await dispatch(startSession(data));
    return error;
  });
}
