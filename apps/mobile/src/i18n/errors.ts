import { ApiError, type InputProblem, type Language } from '@car-wash/domain';
import { defineErrorStrings, translateErrorCode } from './strings';

defineErrorStrings(
  {
    unknown: 'Something went wrong. Try again.',
    network_error: 'No connection. Check your signal and try again.',
    server_error: 'The server had a problem. Try again in a moment.',
    not_found: 'This was removed, or you no longer have access to it.',
    forbidden: 'Your role doesn’t allow this.',
    own_record: 'Another manager or the owner has to decide this for you.',
    already_exists: 'This was already saved.',
    invalid_input: 'Some details aren’t valid. Check them and try again.',
    request_too_large: 'This is too large to send.',
    too_many_attempts: 'Too many tries. Wait a few minutes, then try again.',
    session_expired: 'Your session ended. Sign in again.',
    member_deactivated: 'Your employer has turned off your access.',
    photo_missing: 'A photo didn’t upload. Take it again.',
    required: 'This is required',
    invalid_value: 'Check this value',
    invalid_character: 'Remove the unsupported character',
    invalid_email: 'Enter an e-mail like name@example.com',
    invalid_phone: 'Enter a phone number',
    invalid_timezone: 'Choose a time zone from the list',
    invalid_number: 'Enter a number',
    ambiguous_number: 'Is the comma for thousands or decimals? Type 1200 or 1.2',
    date_out_of_range: 'Check the year',
    time_in_future: 'That time hasn’t happened yet',
    too_short: 'This is too short',
    too_long: 'This is too long',
    too_few: 'Add more',
    too_many: 'There are too many',
    too_small: 'This number is too low',
    too_large: 'This number is too high',
    too_short_limit: 'Use at least {{limit}} characters',
    too_long_limit: 'Use at most {{limit}} characters',
    too_few_limit: 'Add at least {{limit}}',
    too_many_limit: 'The limit is {{limit}}',
    too_small_limit: 'The minimum is {{limit}}',
    too_large_limit: 'The maximum is {{limit}}',
  },
  {
    unknown: 'Algo salió mal. Inténtalo de nuevo.',
    network_error: 'Sin conexión. Revisa tu señal e inténtalo de nuevo.',
    server_error: 'El servidor tuvo un problema. Inténtalo en un momento.',
    not_found: 'Se eliminó o ya no tienes acceso.',
    forbidden: 'Tu rol no permite hacer esto.',
    own_record: 'Otro gerente o el dueño debe decidir esto por ti.',
    already_exists: 'Esto ya se guardó.',
    invalid_input: 'Algunos datos no son válidos. Revísalos e inténtalo de nuevo.',
    request_too_large: 'Es demasiado grande para enviarlo.',
    too_many_attempts: 'Demasiados intentos. Espera unos minutos e inténtalo de nuevo.',
    session_expired: 'Tu sesión terminó. Inicia sesión de nuevo.',
    member_deactivated: 'Tu empleador desactivó tu acceso.',
    photo_missing: 'Una foto no se subió. Tómala de nuevo.',
    required: 'Este dato es obligatorio',
    invalid_value: 'Revisa este dato',
    invalid_character: 'Quita el carácter no admitido',
    invalid_email: 'Escribe un correo como nombre@ejemplo.com',
    invalid_phone: 'Escribe un número de teléfono',
    invalid_timezone: 'Elige una zona horaria de la lista',
    invalid_number: 'Escribe un número',
    ambiguous_number: '¿La coma es de miles o de decimales? Escribe 1200 o 1.2',
    date_out_of_range: 'Revisa el año',
    time_in_future: 'Esa hora aún no ha llegado',
    too_short: 'Es demasiado corto',
    too_long: 'Es demasiado largo',
    too_few: 'Agrega más',
    too_many: 'Hay demasiados',
    too_small: 'El número es muy bajo',
    too_large: 'El número es muy alto',
    too_short_limit: 'Usa al menos {{limit}} caracteres',
    too_long_limit: 'Usa como máximo {{limit}} caracteres',
    too_few_limit: 'Agrega al menos {{limit}}',
    too_many_limit: 'El límite es {{limit}}',
    too_small_limit: 'El mínimo es {{limit}}',
    too_large_limit: 'El máximo es {{limit}}',
  },
);

export function describeError(error: unknown, language: Language): string {
  return translateErrorCode(language, error instanceof ApiError ? error.code : 'unknown');
}

export function describeInputProblem({ code, limit }: InputProblem, language: Language): string {
  return limit === undefined
    ? translateErrorCode(language, code)
    : translateErrorCode(language, `${code}_limit`, { limit });
}
