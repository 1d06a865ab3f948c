export default function StartListsRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RequireSession><StartListsScreen eventId={id} /></RequireSession>;
}
