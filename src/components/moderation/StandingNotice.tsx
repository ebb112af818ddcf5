import { useState, type ReactElement } from "react";
import { useGetStandingQuery } from "@/api/generated/endpoints";
import { SupportSheet } from "@/components/settings/SupportSheet";
import { RestrictionCard } from "./RestrictionCard";

/** Each restriction on the user, with its reason and the way to appeal. Nothing in good standing. */
export function StandingNotice(): ReactElement | null {
  const restrictions = useGetStandingQuery().data?.restrictions ?? [];
  const [isSupportOpen, setIsSupportOpen] = useState(false);
  if (restrictions.length === 0) return null;

  return (
    <>
      {restrictions.map((restriction) => (
        <RestrictionCard
          key={restriction.kind}
          restriction={restriction}
          onAppeal={() => setIsSupportOpen(true)}
        />
      ))}
      <SupportSheet isOpen={isSupportOpen} onClose={() => setIsSupportOpen(false)} />
    </>
  );
}
