import type { LocalizedText } from '../input';
import type { ClaimCause, ClaimEvent, DamageArea, VehicleColour } from './contract';

// The app and the PDF show the same words.

export const DAMAGE_AREA_LABELS: Record<DamageArea, LocalizedText> = {
  front_bumper: { en: 'Front bumper', es: 'Defensa delantera' },
  hood: { en: 'Hood', es: 'Cofre' },
  windshield: { en: 'Windshield', es: 'Parabrisas' },
  roof: { en: 'Roof', es: 'Techo' },
  rear_window: { en: 'Rear window', es: 'Vidrio trasero' },
  trunk: { en: 'Trunk or tailgate', es: 'Cajuela' },
  rear_bumper: { en: 'Rear bumper', es: 'Defensa trasera' },
  left_mirror: { en: 'Left mirror', es: 'Espejo izquierdo' },
  left_front_fender: { en: 'Left front fender', es: 'Salpicadera izquierda' },
  left_front_door: { en: 'Left front door', es: 'Puerta delantera izquierda' },
  left_rear_door: { en: 'Left rear door', es: 'Puerta trasera izquierda' },
  left_rear_quarter: { en: 'Left rear quarter', es: 'Costado trasero izquierdo' },
  left_front_wheel: { en: 'Left front wheel', es: 'Rueda delantera izquierda' },
  left_rear_wheel: { en: 'Left rear wheel', es: 'Rueda trasera izquierda' },
  right_mirror: { en: 'Right mirror', es: 'Espejo derecho' },
  right_front_fender: { en: 'Right front fender', es: 'Salpicadera derecha' },
  right_front_door: { en: 'Right front door', es: 'Puerta delantera derecha' },
  right_rear_door: { en: 'Right rear door', es: 'Puerta trasera derecha' },
  right_rear_quarter: { en: 'Right rear quarter', es: 'Costado trasero derecho' },
  right_front_wheel: { en: 'Right front wheel', es: 'Rueda delantera derecha' },
  right_rear_wheel: { en: 'Right rear wheel', es: 'Rueda trasera derecha' },
  wipers: { en: 'Wipers', es: 'Limpiaparabrisas' },
  antenna: { en: 'Antenna', es: 'Antena' },
  interior: { en: 'Interior', es: 'Interior' },
  other: { en: 'Somewhere else', es: 'Otra parte' },
};

export const VEHICLE_COLOUR_LABELS: Record<VehicleColour, LocalizedText> = {
  white: { en: 'White', es: 'Blanco' },
  silver: { en: 'Silver', es: 'Plateado' },
  gray: { en: 'Gray', es: 'Gris' },
  black: { en: 'Black', es: 'Negro' },
  blue: { en: 'Blue', es: 'Azul' },
  red: { en: 'Red', es: 'Rojo' },
  green: { en: 'Green', es: 'Verde' },
  brown: { en: 'Brown', es: 'Café' },
  beige: { en: 'Beige', es: 'Beige' },
  yellow: { en: 'Yellow', es: 'Amarillo' },
  orange: { en: 'Orange', es: 'Naranja' },
  purple: { en: 'Purple', es: 'Morado' },
};

export const CLAIM_CAUSE_LABELS: Record<ClaimCause, LocalizedText> = {
  equipment: { en: 'Equipment', es: 'Equipo' },
  employee: { en: 'Employee', es: 'Empleado' },
  customer: { en: 'Customer', es: 'Cliente' },
  pre_existing: { en: 'Already there', es: 'Daño previo' },
  unknown: { en: 'Unknown', es: 'Desconocida' },
};

/** Every status is also an event kind. */
export const CLAIM_EVENT_LABELS: Record<ClaimEvent['kind'], LocalizedText> = {
  submitted: { en: 'Submitted', es: 'Enviado' },
  under_review: { en: 'Under review', es: 'En revisión' },
  accepted: { en: 'Accepted', es: 'Aceptado' },
  rejected: { en: 'Rejected', es: 'Rechazado' },
  reopened: { en: 'Reopened', es: 'Reabierto' },
  customer_erased: { en: 'Customer details erased', es: 'Datos del cliente borrados' },
};
