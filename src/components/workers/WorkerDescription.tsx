import Languages from "lucide-react-native/icons/languages";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { XStack } from "tamagui";
import type { WorkerDetails } from "@/api/generated/endpoints";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useLanguage } from "@/i18n/languages";
import { TOUCH_TARGET } from "@/theme/metrics";

export function WorkerDescription({ worker }: { worker: WorkerDetails }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  const isConverted = worker.description !== worker.original_description;
  const isTransliterated = worker.description_lang === language;

  function getNote(): string {
    if (worker.translation_unavailable) return t("workers.translation.unavailable");
    if (isOriginalShown) return t("workers.translation.original");
    return isTransliterated
      ? t("workers.translation.transliterated")
      : t(`workers.translation.from.${worker.description_lang}`);
  }

  return (
    <Card gap={6}>
      <Text>{isOriginalShown ? worker.original_description : worker.description}</Text>
      {(isConverted || worker.translation_unavailable) && (
        <XStack alignItems="center" gap={6} minHeight={24}>
          <Icon icon={Languages} size={16} color="textSecondary" />
          <Text variant="caption" flex={1}>
            {getNote()}
          </Text>
          {isConverted && (
            <Touchable
              onPress={() => setIsOriginalShown(!isOriginalShown)}
              style={{
                minHeight: TOUCH_TARGET,
                maxWidth: "50%",
                justifyContent: "center",
                marginVertical: -10,
              }}
            >
              <Text variant="captionStrong" color="$accent" textAlign="right">
                {t(
                  isOriginalShown
                    ? "workers.translation.showTranslation"
                    : "workers.translation.showOriginal",
                )}
              </Text>
            </Touchable>
          )}
        </XStack>
      )}
    </Card>
  );
}
