import type { ApiError, ErrorCode } from "../../domain/errors.ts";
import type { Language } from "../../domain/language.ts";

export interface DeletionTexts {
  warning: string;
  consequencesTitle: string;
  phoneLabel: string;
  requestCode: string;
  codeSentTo: string;
  codeLabel: string;
  confirm: string;
  resendCode: string;
  changeNumber: string;
  doneTitle: string;
  doneBody: string;
  errors: Partial<Record<ErrorCode, (details: FailureDetails) => string>>;
}

interface FailureDetails {
  attemptsLeft: number;
  retryMinutes: number;
}

const EXAMPLE_PHONE = "+998 90 123 45 67".replaceAll(" ", "\u00A0");

// No text depends on whether the number has an account.
export const DELETION_TEXTS: Record<Language, DeletionTexts> = {
  uz: {
    warning: "Buni ortga qaytarib boʻlmaydi. Tasdiqlash uchun SMS orqali kod yuboramiz.",
    consequencesTitle: "Nima oʻchadi va nima qoladi",
    phoneLabel: "Hisobingizning telefon raqami",
    requestCode: "Kodni olish",
    codeSentTo: "6 xonali kodni shu raqamga yubordik:",
    codeLabel: "SMSdagi kod",
    confirm: "Butunlay oʻchirish",
    resendCode: "Kodni qayta yuborish",
    changeNumber: "Raqamni oʻzgartirish",
    doneTitle: "Tayyor",
    doneBody: "Agar bu raqamda hisob boʻlgan boʻlsa, u oʻchirildi.",
    errors: {
      invalid_phone: () => `Raqamni tekshiring. Masalan: ${EXAMPLE_PHONE}.`,
      country_not_supported: () => "Bu mamlakat raqamlariga SMS yubora olmaymiz.",
      rate_limited: ({ retryMinutes }) =>
        `Kod juda koʻp soʻraldi. ${retryMinutes} daqiqadan soʻng urinib koʻring.`,
      sms_unavailable: () => "SMS yuborilmadi. Birozdan keyin qayta urinib koʻring.",
      invalid_value: () => "SMSdagi 6 ta raqamni kiriting.",
      wrong_code: ({ attemptsLeft }) => `Kod notoʻgʻri. Qolgan urinishlar: ${attemptsLeft}.`,
      code_expired: () => "Kod eskirgan yoki allaqachon ishlatilgan. Yangisini soʻrang.",
      code_attempts_exhausted: () => "Urinishlar tugadi. Yangi kod soʻrang.",
    },
  },
  ru: {
    warning: "Это нельзя отменить. Для подтверждения мы пришлём код по SMS.",
    consequencesTitle: "Что удалится и что останется",
    phoneLabel: "Номер телефона аккаунта",
    requestCode: "Получить код",
    codeSentTo: "Мы отправили 6 цифр на номер",
    codeLabel: "Код из SMS",
    confirm: "Удалить навсегда",
    resendCode: "Отправить ещё раз",
    changeNumber: "Изменить номер",
    doneTitle: "Готово",
    doneBody: "Если на этом номере был аккаунт, он удалён.",
    errors: {
      invalid_phone: () => `Проверьте номер. Например: ${EXAMPLE_PHONE}.`,
      country_not_supported: () => "Мы не можем отправить SMS на номер этой страны.",
      rate_limited: ({ retryMinutes }) =>
        `Слишком много запросов кода. Попробуйте через ${retryMinutes} мин.`,
      sms_unavailable: () => "Не удалось отправить SMS. Попробуйте чуть позже.",
      invalid_value: () => "Введите 6 цифр из SMS.",
      wrong_code: ({ attemptsLeft }) => `Неверный код. Осталось попыток: ${attemptsLeft}.`,
      code_expired: () => "Код устарел или уже использован. Запросите новый.",
      code_attempts_exhausted: () => "Попытки закончились. Запросите новый код.",
    },
  },
  en: {
    warning: "This can’t be undone. We’ll text you a code to confirm.",
    consequencesTitle: "What is deleted and what stays",
    phoneLabel: "Your account’s phone number",
    requestCode: "Get the code",
    codeSentTo: "We sent 6 digits to",
    codeLabel: "Code from the SMS",
    confirm: "Delete permanently",
    resendCode: "Resend the code",
    changeNumber: "Change number",
    doneTitle: "Done",
    doneBody: "If this number had an account, it has been deleted.",
    errors: {
      invalid_phone: () => `Check the number. For example: ${EXAMPLE_PHONE}.`,
      country_not_supported: () => "We can’t send an SMS to this country.",
      rate_limited: ({ retryMinutes }) =>
        `Too many code requests. Try again in ${retryMinutes} min.`,
      sms_unavailable: () => "We couldn’t send the SMS. Try again in a little while.",
      invalid_value: () => "Enter the 6 digits from the SMS.",
      wrong_code: ({ attemptsLeft }) => `Wrong code. Attempts left: ${attemptsLeft}.`,
      code_expired: () => "This code has expired or was already used. Request a new one.",
      code_attempts_exhausted: () => "No attempts left. Request a new code.",
    },
  },
};

/** Undefined for a failure that the form cannot explain. */
export function describeFailure(
  { code, options }: ApiError,
  language: Language,
): string | undefined {
  return DELETION_TEXTS[language].errors[code]?.({
    attemptsLeft: options.attemptsLeft ?? 0,
    retryMinutes: Math.ceil((options.retryAfterSeconds ?? 0) / 60),
  });
}
