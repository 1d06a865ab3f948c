export default function EventOverviewRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RequireSession><EventOverviewScreen eventId={id} /></RequireSession>;
}
