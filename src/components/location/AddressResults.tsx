import CloudOff from "lucide-react-native/icons/cloud-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { GeocodeResult } from "@/api/generated/endpoints";
import { Banner } from "@/components/ui/Banner";
import { ListGroup, ListRow } from "@/components/ui/ListGroup";
import { CardListSkeleton } from "@/components/ui/Skeleton";
import { Heading } from "@/components/ui/Text";
import { LOCATION_ICONS } from "@/features/location/locationIcons";
import type { AddressSearch } from "@/features/location/useAddressSearch";
import { useScriptConverter } from "@/i18n/languages";
import { OpenStreetMapCredit } from "./OpenStreetMapCredit";

interface AddressResultsProps {
  search: AddressSearch;
  onSelect(address: GeocodeResult): void;
}

export function AddressResults({
  search: { status, addresses },
  onSelect,
}: AddressResultsProps): ReactElement | null {
  const { t } = useTranslation();
  const convertScript = useScriptConverter();
  if (status === "loading") return <CardListSkeleton count={1} />;
  if (status === "unavailable")
    return (
      <Banner tone="neutral" icon={CloudOff} message={t("location.addressSearchUnavailable")} />
    );
  if (addresses.length === 0) return null;

  return (
    <>
      <Heading marginTop={6}>{t("location.addresses")}</Heading>
      <ListGroup>
        {addresses.map((address) => (
          <ListRow
            key={address.label}
            icon={LOCATION_ICONS[address.kind]}
            label={convertScript(address.name)}
            description={[
              t(`location.kinds.${address.kind}`),
              convertScript(address.district ?? ""),
            ]
              .filter(Boolean)
              .join(" · ")}
            trailingIcon={null}
            onPress={() => onSelect(address)}
          />
        ))}
      </ListGroup>
      <OpenStreetMapCredit />
    </>
  );
}
