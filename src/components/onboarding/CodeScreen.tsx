import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useSignInCode } from "@/features/auth/useSignInCode";
import type { RootScreenProps } from "@/routes";
import { CodeEntryForm } from "./CodeEntryForm";

export function CodeScreen({ navigation, route }: RootScreenProps<"Code">): ReactElement {
  const { t } = useTranslation();
  const { phone } = route.params;
  const entry = useSignInCode(phone);

  return (
    <Screen header={<ScreenHeader />}>
      <CodeEntryForm
        phone={phone}
        entry={entry}
        secondaryAction={
          <Button
            label={t("auth.code.changeNumber")}
            variant="link"
            size="small"
            onPress={() => navigation.goBack()}
          />
        }
      />
    </Screen>
  );
}
