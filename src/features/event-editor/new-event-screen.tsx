function getDefaultFields({ federation, country, region, contact }: ClubWorkspace): EventFields {
  return {
    federationId: federation?.id ?? '',
    title: '',
    startDate: '',
    endDate: '',
    entryCloseLocal: EMPTY_CLOSING_TIME,
    venue: '',
    country,
    region,
    timeZone: isRegionCode(region) ? REGION_TIME_ZONES[region] : (getCalendars()[0].timeZone ?? 'UTC'),
    description: '',
    contact,
  };
}

function NewEventForm({ club }: { club: ClubWorkspace }): ReactNode {
  const { t } = useTranslation();
  const [createEvent] = useCreateEventMutation();
  const form = useForm({ defaultValues: getDefaultFields(club) });
  const { isDirty } = useFormState({ control: form.control });
  const disableDiscardGuard = useDiscardGuard(isDirty);
  const { submit, isSubmitting } = useFormSubmit(form, async (eventFields) => {
    const event = await createEvent({ id: club.id, eventFields }).unwrap();
    disableDiscardGuard();
    showToast({ message: t('eventEditor.form.created') });
    router.replace(`/events/${event.id}/manage`);
  });

  return (
    <Screen
      eyebrow={club.name}
      title={t('eventEditor.newEvent')}
      backIcon="close"
      onBack={() => navigateBack('/club')}
      footer={<Button label={t('eventEditor.form.create')} requiresConnection isLoading={isSubmitting} onPress={submit} />}
    >
      {club.affiliationStatus !== 'affiliated' && <Callout message={t('eventEditor.form.notAffiliated')} />}
      <EventFormFields form={form} status="draft" />
    </Screen>
  );
}

export function NewEventScreen({ clubId }: { clubId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useGetClubWorkspaceQuery({ id: clubId });

  return (
    <QueryScreen query={query} title={t('eventEditor.newEvent')} backIcon="close" skeleton="rows">
      {(club) => <NewEventForm club={club} />}
    </QueryScreen>
  );
}
