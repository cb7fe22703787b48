export { CounterpartyCard } from './CounterpartyCard';
export { DoorDetailsCard } from './DoorDetailsCard';
export { DoorDetailsFields } from './DoorDetailsFields';
export { MessagesButton } from './MessagesButton';
export { OrderHints } from './OrderHints';
export { PickupHoursField } from './PickupHoursField';
export { RatingCard } from './RatingCard';
export { SafetyActions } from './SafetyActions';
