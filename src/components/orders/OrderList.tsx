import { useCallback, type ReactElement, type ReactNode } from "react";
import type { Order, OrderGroup, ParticipantRole } from "@/api/generated/endpoints";
import { useListOrdersPagesInfiniteQuery } from "@/api/generated/pagedEndpoints";
import { PagedList } from "@/components/ui/PagedList";
import { CardListSkeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { useSeenChanges } from "@/features/orders/useUnseenChanges";
import { getItemId, usePagedList } from "@/hooks/usePagedList";
import { OrderCard } from "./OrderCard";

interface OrderListProps {
  role: ParticipantRole;
  group: OrderGroup;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactElement;
}

export function OrderList({
  role,
  group,
  header,
  footer,
  emptyState,
}: OrderListProps): ReactElement {
  const list = usePagedList(
    useListOrdersPagesInfiniteQuery({ participantRole: role, group }),
    getItemId,
  );
  const changedOrderIds = useSeenChanges(list.items);
  const renderOrder = useCallback(
    (order: Order) => (
      <OrderCard order={order} role={role} isChanged={changedOrderIds.includes(order.id)} />
    ),
    [changedOrderIds, role],
  );

  return (
    <PagedList
      list={list}
      renderItem={renderOrder}
      header={header}
      footer={footer}
      isSection={role === "worker"}
      emptyState={emptyState}
      skeleton={
        <CardListSkeleton count={3} leadingShape="circle">
          <SkeletonBlock width="70%" />
        </CardListSkeleton>
      }
    />
  );
}
