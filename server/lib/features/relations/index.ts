export { fellowPlayersOf } from './fellowPlayers';
export {
  blockedBetween,
  blockedIds,
  blockedWith,
  connectedIds,
  connectionsOf,
  invitableBy,
  involves,
  isBetween,
} from './relations';
