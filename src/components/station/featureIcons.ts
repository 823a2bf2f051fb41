import type { IconName } from '@/components/common/Icon';
import type { StationFeature } from '@/models/station';

export const FEATURE_ICONS: Record<StationFeature, IconName> = {
  step_free: 'wheelchair',
  lift: 'lift',
  escalator: 'escalator',
  moving_walkway: 'play-forward-outline',
  ticket_machine: 'ticket-outline',
  exit_validation: 'exit-outline',
  toilets: 'toilets',
  parking: 'parking',
  bicycle_parking: 'bicycle-outline',
  mobile_coverage: 'cellular-outline',
  telephone: 'call-outline',
  defibrillator: 'fitness-outline',
  customer_service: 'chatbubbles-outline',
  transport_card_office: 'card-outline',
  lost_property: 'umbrella-outline',
  shop: 'bag-handle-outline',
  metro_shop: 'gift-outline',
  cafe: 'cafe-outline',
  lottery_kiosk: 'storefront-outline',
  library: 'library-outline',
  book_exchange: 'book-outline',
  historic_site: 'hourglass-outline',
};
