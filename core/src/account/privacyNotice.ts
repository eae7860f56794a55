// One text for the server's page and for the app, which shows it offline.
import { EVENT_RETENTION_DAYS } from '../analytics/events';
import type { Language } from './user';

interface PrivacyNotice {
  title: string;
  sections: { heading: string; text: string }[];
}

export const PRIVACY_NOTICES: Record<Language, PrivacyNotice> = {
  en: {
    title: 'Privacy',
    sections: [
      {
        heading: 'Your location',
        text: 'Hubmile, by Truck Driver Records, uses precise location only while a shift is tracking. It stops at Pause and End. Your route stays on your phone; only miles by jurisdiction are synced. When a map comes from Google, Google learns which area is on screen.',
      },
      {
        heading: 'Your records',
        text: 'Our server stores your name, e-mail, language, loads, shifts, expenses and the names of your documents, so that they appear on your other devices.',
      },
      {
        heading: 'Receipts and documents',
        text: 'Files stay on the phone that added them; on an iPhone, your own device backup includes them. A receipt is uploaded only when you request reimbursement, and only that fleet’s managers can open it. A file that you send for processing is not kept.',
      },
      {
        heading: 'Fleets',
        text: 'Managers see your name, your e-mail, the loads you share and the requests you submit. They never see your position, shifts or other records. What you submitted stays with the fleet after you leave.',
      },
      {
        heading: 'Analytics',
        text: `Analytics is off until you turn it on. It sends the names of screens you open, an app instance id, your phone’s model, system and time zone, and the app version. We keep a broad region and no IP address or user id, for ${EVENT_RETENTION_DAYS} days. There are no ads and no advertising identifier.`,
      },
      {
        heading: 'Deleting your account',
        text: 'Deleting removes your private records from our server and from every phone that is still signed in. A fleet keeps your shared loads and decided requests with their receipts, under your name.',
      },
    ],
  },
  ru: {
    title: 'Приватность',
    sections: [
      {
        heading: 'Геопозиция',
        text: 'Hubmile от Truck Driver Records использует точную геопозицию только во время записи смены. Пауза и завершение её отключают. Маршрут остаётся на телефоне; синхронизируются только мили по штатам. Если карту показывает Google, ему известно, какой район на экране.',
      },
      {
        heading: 'Ваши записи',
        text: 'На нашем сервере хранятся имя, почта, язык, грузы, смены, расходы и названия документов, чтобы они были на всех ваших устройствах.',
      },
      {
        heading: 'Чеки и документы',
        text: 'Файлы остаются на телефоне, где их добавили; на iPhone они входят в вашу резервную копию. Чек загружается только с заявкой на возмещение, и открыть его могут только менеджеры этого автопарка. Файл, отправленный на обработку, не сохраняется.',
      },
      {
        heading: 'Автопарки',
        text: 'Менеджеры видят ваше имя, почту, грузы, которыми вы поделились, и ваши заявки. Геопозицию, смены и остальные записи они не видят. Отправленное остаётся у автопарка после вашего ухода.',
      },
      {
        heading: 'Аналитика',
        text: `Аналитика выключена, пока вы её не включите. Она передаёт названия открытых экранов, идентификатор установки, модель, систему и часовой пояс телефона и версию приложения. Мы храним их ${EVENT_RETENTION_DAYS} дней с примерным регионом, без IP-адреса и идентификатора пользователя. Рекламы и рекламного идентификатора нет.`,
      },
      {
        heading: 'Удаление аккаунта',
        text: 'Личные записи удаляются с сервера и со всех телефонов, где выполнен вход. У автопарка остаются общие грузы и рассмотренные заявки с чеками под вашим именем.',
      },
    ],
  },
  es: {
    title: 'Privacidad',
    sections: [
      {
        heading: 'Tu ubicación',
        text: 'Hubmile, de Truck Driver Records, usa la ubicación precisa solo mientras registra un turno. Se detiene al pausar o terminar. Tu ruta se queda en tu teléfono; solo se sincronizan las millas por jurisdicción. Cuando el mapa es de Google, Google sabe qué zona está en pantalla.',
      },
      {
        heading: 'Tus registros',
        text: 'Nuestro servidor guarda tu nombre, correo, idioma, cargas, turnos, gastos y los nombres de tus documentos, para que aparezcan en tus otros dispositivos.',
      },
      {
        heading: 'Recibos y documentos',
        text: 'Los archivos se quedan en el teléfono que los agregó; en iPhone, tu propio respaldo los incluye. Un recibo se sube solo cuando pides un reembolso, y solo lo abren los administradores de esa flota. Un archivo enviado para procesar no se conserva.',
      },
      {
        heading: 'Flotas',
        text: 'Los administradores ven tu nombre, tu correo, las cargas que compartes y tus solicitudes. Nunca ven tu posición, tus turnos ni otros registros. Lo que enviaste se queda con la flota cuando sales.',
      },
      {
        heading: 'Datos de uso',
        text: `Están apagados hasta que los actives. Envían los nombres de las pantallas que abres, un id de la instalación, el modelo, sistema y zona horaria del teléfono y la versión de la app. Los guardamos ${EVENT_RETENTION_DAYS} días con una región aproximada, sin dirección IP ni id de usuario. No hay anuncios ni identificador de publicidad.`,
      },
      {
        heading: 'Eliminar tu cuenta',
        text: 'Tus registros privados se eliminan del servidor y de cada teléfono con sesión iniciada. Una flota conserva, con tu nombre, las cargas compartidas y las solicitudes decididas con sus recibos.',
      },
    ],
  },
};
