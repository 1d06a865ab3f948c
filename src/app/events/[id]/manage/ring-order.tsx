export default function RingOrderRoute(): ReactNode {
  const { id, date, ring } = useLocalSearchParams<{ id: string; date: string; ring: string }>();
  return <RequireSession><RingOrderScreen eventId={id} date={date} ring={Number(ring)} /></RequireSession>;
}
