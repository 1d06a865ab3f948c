import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Callout } from './callout';
import { SelectionBar } from './selection-bar';
import { TextField } from './text-field';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

function listAnnouncements() {
  return announce.mock.calls.map(([message]) => message);
}

beforeEach(() => announce.mockClear());

it('announces a field’s error once, with its label', () => {
  render(<TextField label="Email" value="" onChange={jest.fn()} error="Enter an address." />);
  screen.rerender(<TextField label="Email" value="a" onChange={jest.fn()} error="Enter an address." />);

  expect(listAnnouncements()).toEqual(['Email: Enter an address.']);
});

it('announces a danger callout', () => {
  render(<Callout tone="danger" title="Not saved" message="Try again." />);

  expect(listAnnouncements()).toEqual(['Not saved. Try again.']);
});

it('does not announce an informative callout', () => {
  render(<Callout message="Entries are open." />);

  expect(listAnnouncements()).toEqual([]);
});

it('announces each change of a selection', () => {
  render(<SelectionBar label="1 selected">{null}</SelectionBar>);
  screen.rerender(<SelectionBar label="2 selected">{null}</SelectionBar>);

  expect(listAnnouncements()).toEqual(['1 selected', '2 selected']);
});
