import { useCallback, type ReactElement, type ReactNode } from "react";
import type { Order, OrderGroup, ParticipantRole } from "../../api/generated/endpoints";
import { useOrderPagesInfiniteQuery } from "../../api/pagedEndpoints";
import { getItemId, usePagedList } from "../../features/lists/usePagedList";
import { useSeenRequests } from "../../features/work/useSeenRequests";
import { PagedList } from "../ui/PagedList";
import { CardListSkeleton, SkeletonBlock } from "../ui/Skeleton";
import { OrderCard } from "./OrderCard";

interface OrderListProps {
  role: ParticipantRole;
  group: OrderGroup;
  header?: ReactNode;
  emptyState: ReactElement;
}

export function OrderList({ role, group, header, emptyState }: OrderListProps): ReactElement {
  const list = usePagedList(
    useOrderPagesInfiniteQuery({ participantRole: role, group }),
    getItemId,
  );
  const renderOrder = useCallback(
    (order: Order) => <OrderCard order={order} role={role} />,
    [role],
  );
  useSeenRequests(role === "worker" ? list.items : []);

  return (
    <PagedList
      list={list}
      renderItem={renderOrder}
      header={header}
      isSection={role === "worker"}
      emptyState={emptyState}
      skeleton={<OrderListSkeleton />}
    />
  );
}

export function OrderListSkeleton({ count = 3 }: { count?: number }): ReactElement {
  return (
    <CardListSkeleton count={count}>
      <SkeletonBlock height={44} borderRadius={22} />
    </CardListSkeleton>
  );
}
