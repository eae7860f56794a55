import type { Language } from '@hubmile/core/account/user';

const en = {
  resetTitle: 'Set a new password',
  resetIntroduction: 'Use 8 to 128 characters. Every device will be signed out; your records stay.',
  newPassword: 'New password',
  savePassword: 'Save password',
  openApp: 'Open in the app instead',
  passwordLength: 'The password must have 8 to 128 characters.',
  resetDone: 'Your password is changed. Open Hubmile and sign in.',
  linkInvalid: 'This link has expired or was already used. In the app, tap “Forgot password?” to get a new one.',
  deleteTitle: 'Delete your account',
  deleteIntroduction:
    'This permanently removes your loads, shifts, expenses and undecided requests, and wipes them from your signed-in phones. Your fleet keeps shared loads and decided requests. IFTA records must be kept for four years, so export them from Settings in the app first.',
  email: 'E-mail',
  password: 'Password',
  confirmation: 'To confirm, type',
  deleteAction: 'Delete account',
  deleteDone: 'Your account is deleted.',
  confirmationMismatch: 'The confirmation word does not match. Nothing was deleted.',
  invalidCredentials: 'The e-mail or password is wrong.',
  managerCannotDelete: 'You manage a fleet. In the app, transfer, delete or leave it first.',
  rateLimited: 'Too many attempts. Try again in 15 minutes.',
};

const ru: typeof en = {
  resetTitle: 'Новый пароль',
  resetIntroduction: 'От 8 до 128 символов. На всех устройствах нужно будет войти заново; записи сохранятся.',
  newPassword: 'Новый пароль',
  savePassword: 'Сохранить пароль',
  openApp: 'Открыть в приложении',
  passwordLength: 'В пароле должно быть от 8 до 128 символов.',
  resetDone: 'Пароль изменён. Откройте Hubmile и войдите.',
  linkInvalid: 'Ссылка устарела или уже использована. Нажмите «Забыли пароль?» в приложении, чтобы получить новую.',
  deleteTitle: 'Удаление аккаунта',
  deleteIntroduction:
    'Грузы, смены, расходы и нерассмотренные заявки будут удалены навсегда, в том числе с телефонов, где выполнен вход. У автопарка останутся общие грузы и рассмотренные заявки. Записи IFTA нужно хранить четыре года, поэтому сначала выгрузите их в настройках приложения.',
  email: 'Эл. почта',
  password: 'Пароль',
  confirmation: 'Для подтверждения введите',
  deleteAction: 'Удалить аккаунт',
  deleteDone: 'Аккаунт удалён.',
  confirmationMismatch: 'Слово подтверждения не совпадает. Ничего не удалено.',
  invalidCredentials: 'Неверная почта или пароль.',
  managerCannotDelete: 'Вы управляете автопарком. Сначала передайте, удалите или покиньте его в приложении.',
  rateLimited: 'Слишком много попыток. Повторите через 15 минут.',
};

const es: typeof en = {
  resetTitle: 'Crea una nueva contraseña',
  resetIntroduction:
    'Usa de 8 a 128 caracteres. Se cerrará la sesión en todos los dispositivos; tus registros se conservan.',
  newPassword: 'Nueva contraseña',
  savePassword: 'Guardar contraseña',
  openApp: 'Abrir en la app',
  passwordLength: 'La contraseña debe tener de 8 a 128 caracteres.',
  resetDone: 'Tu contraseña cambió. Abre Hubmile e inicia sesión.',
  linkInvalid: 'Este enlace venció o ya se usó. En la app, toca “¿Olvidaste tu contraseña?” para recibir otro.',
  deleteTitle: 'Elimina tu cuenta',
  deleteIntroduction:
    'Esto elimina para siempre tus cargas, turnos, gastos y solicitudes sin decidir, también en los teléfonos con sesión iniciada. Tu flota conserva las cargas compartidas y las solicitudes decididas. Los registros de IFTA se guardan cuatro años: expórtalos antes desde Ajustes en la app.',
  email: 'Correo',
  password: 'Contraseña',
  confirmation: 'Para confirmar, escribe',
  deleteAction: 'Eliminar cuenta',
  deleteDone: 'Tu cuenta fue eliminada.',
  confirmationMismatch: 'La palabra de confirmación no coincide. No se eliminó nada.',
  invalidCredentials: 'El correo o la contraseña no son correctos.',
  managerCannotDelete: 'Administras una flota. Primero transfiérela, elimínala o sal de ella en la app.',
  rateLimited: 'Demasiados intentos. Vuelve a intentar en 15 minutos.',
};

export const PAGE_TEXTS: Record<Language, typeof en> = { en, ru, es };
