export default function TrialsRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RequireSession><TrialsScreen eventId={id} /></RequireSession>;
}
