import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { PhoneField } from "@/components/form/PhoneField";
import { SelectField } from "@/components/form/SelectField";
import { SwitchField } from "@/components/form/SwitchField";
import { TextField } from "@/components/form/TextField";
import { WeeklyHoursField } from "@/components/hours/WeeklyHoursField";
import { FailureBanner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { UnsavedChangesGuard } from "@/components/ui/UnsavedChangesGuard";
import { SHOP_TYPE_STYLES, SHOP_TYPES } from "@/features/shops/shopTypes";
import { useShopForm, type ShopForm } from "@/features/shops/useShopForm";
import type { RootScreenProps } from "@/routes";
import { ShopPointField } from "./ShopPointField";

/** Adds or corrects a shop. A moderator also edits a suggestion in it. */
export function ShopFormScreen({ route: { params } }: RootScreenProps<"ShopForm">): ReactElement {
  const { t } = useTranslation();
  const form = useShopForm(params);
  const { control, isModerator } = form;
  const isClosed = useWatch({ control, name: "isClosed" });
  const { shop, suggestion } = params;
  const moderatorLabel = t(suggestion ? "shops.suggestions.apply" : "common.save");

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(shop ? "shops.form.editTitle" : "shops.form.addTitle")}
          subtitle={shop?.fields.name}
        />
      }
      footer={
        <Button
          label={isModerator ? moderatorLabel : t("shops.form.send")}
          isLoading={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <Text color="$textSecondary">
        {t(isModerator ? "shops.form.moderatorIntro" : "shops.form.intro")}
      </Text>
      {/* A listed shop most often lacks its phone and hours, so they come first. */}
      {!shop && <IdentityFields form={form} />}
      {!isClosed && <ContactFields form={form} />}
      {shop && !isClosed && <IdentityFields form={form} />}
      {shop && (
        <Section>
          <SwitchField
            control={control}
            name="isClosed"
            label={t("shops.form.closed")}
            description={t("shops.form.closedHint")}
          />
        </Section>
      )}
      <FailureBanner error={form.error} />
      <UnsavedChangesGuard hasChanges={form.hasUnsavedChanges} />
    </Screen>
  );
}

function IdentityFields({ form: { control } }: { form: ShopForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section gap={14}>
      <TextField control={control} name="name" label={t("shops.form.name")} />
      <SelectField
        control={control}
        name="type"
        label={t("shops.typeLabel")}
        placeholder={t("shops.form.typePlaceholder")}
        options={SHOP_TYPES.map((value) => ({
          value,
          label: t(`shops.types.${value}`),
          icon: SHOP_TYPE_STYLES[value].icon,
        }))}
      />
      <ShopPointField control={control} />
      <TextField
        control={control}
        name="address"
        label={t("shops.address")}
        hint={t("shops.form.addressHint")}
      />
    </Section>
  );
}

function ContactFields({ form: { control } }: { form: ShopForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section gap={14}>
      <PhoneField
        control={control}
        name="phone"
        label={t("shops.phone")}
        hint={t("shops.form.phoneHint")}
      />
      <WeeklyHoursField control={control} name="hours" label={t("shops.hours")} />
    </Section>
  );
}
