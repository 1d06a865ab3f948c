export default function EditEventRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RequireSession><EditEventScreen eventId={id} /></RequireSession>;
}
