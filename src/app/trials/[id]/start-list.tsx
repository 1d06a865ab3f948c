export default function StartListBuilderRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RequireSession><StartListBuilderScreen trialId={id} /></RequireSession>;
}
