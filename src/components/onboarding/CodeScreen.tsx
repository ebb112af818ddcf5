import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSignInCode } from "../../features/auth/useSignInCode";
import type { RootScreenProps } from "../../routes";
import { Button } from "../ui/Button";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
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
