export default function NewEventRoute(): ReactNode {
  const { clubId } = useLocalSearchParams<{ clubId: string }>();
  return <RequireSession><NewEventScreen clubId={clubId} /></RequireSession>;
}
