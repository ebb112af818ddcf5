import { XStack, YStack } from "@tamagui/stacks";
import Languages from "lucide-react-native/icons/languages";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { WorkerDetails } from "@/api/generated/endpoints";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TextLink } from "@/components/ui/TextLink";
import { useLanguageChoice } from "@/i18n/languages";
import { getCyrillicDescription } from "../../../server/src/shared/getCyrillicDescription";

export function WorkerDescription({ worker }: { worker: WorkerDetails }): ReactElement {
  const { t } = useTranslation();
  const choice = useLanguageChoice();
  const description =
    choice.script === "cyrillic" ? getCyrillicDescription(worker) : worker.description;
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const isConverted = description !== worker.original_description;
  const isTransliterated = worker.description_lang === choice.language;

  function getNote(): string {
    if (worker.translation_unavailable) return t("workers.translation.unavailable");
    if (isOriginalShown) return t("workers.translation.original");
    return isTransliterated
      ? t("workers.translation.transliterated")
      : t(`workers.translation.from.${worker.description_lang}`);
  }

  return (
    <YStack gap={4}>
      <Text>{isOriginalShown ? worker.original_description : description}</Text>
      {(isConverted || worker.translation_unavailable) && (
        <XStack alignItems="center" gap={6} minHeight={24} flexWrap="wrap">
          <Icon icon={Languages} size={16} color="textSecondary" />
          <Text variant="caption" flexGrow={1} maxWidth="90%">
            {getNote()}
          </Text>
          {isConverted && (
            <TextLink
              label={t(
                isOriginalShown
                  ? "workers.translation.showTranslation"
                  : "workers.translation.showOriginal",
              )}
              onPress={() => setIsOriginalShown(!isOriginalShown)}
            />
          )}
        </XStack>
      )}
    </YStack>
  );
}
