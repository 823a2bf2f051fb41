import * as v from 'valibot';

import type { StationId } from '@/models/identifiers';
import type { Connection, StationFeature } from '@/models/station';

import type { MappedStation } from './stationMapping';
import { readJsonFile } from '../../dataset/readInputFile';
import { textSchema } from '../../dataset/valueSchemas';
import { createReferenceCell } from '../cellSchemas';

export interface OperatorDetails {
  features: StationFeature[];
  connections: Omit<Connection, 'stationId'>[];
}

const METRO_CRTM_ID_PREFIX = '4_';
const MODULE_PATH = 'scripts/importer/sources/operatorDetails.ts';

const FEATURES_BY_LABEL = new Map<string, StationFeature[]>([
  // The operator's station list has a newer step-free flag.
  ['Estación accesible', []],
  ['Ascensores', ['lift']],
  ['Escaleras mecánicas', ['escalator']],
  ['Pasillos rodantes', ['moving_walkway']],
  ['Atención a la tarifa/Validación a la SALIDA', ['exit_validation']],
  ['Parking disuasorio gratuito', ['parking']],
  ['Parking disuasorio de pago', ['parking']],
  ['Estacionamiento de bicicletas', ['bicycle_parking']],
  ['Cobertura móvil', ['mobile_coverage']],
  ['Teléfonos', ['telephone']],
  ['Desfibrilador', ['defibrillator']],
  ['Atención al cliente', ['customer_service']],
  ['Oficina de gestión TTP', ['transport_card_office']],
  ['Oficina Objetos Perdidos', ['lost_property']],
  ['Tiendas', ['shop']],
  ['Tienda de Metro', ['metro_shop']],
  ['Cafeterías', ['cafe']],
  ['Quioscos ONCE', ['lottery_kiosk']],
  ['Bibliometro', ['library']],
  ['Metroteca', ['book_exchange']],
  ['Espacio histórico de Metro', ['historic_site']],
]);

const CONNECTIONS_BY_LABEL = new Map<string, OperatorDetails['connections']>([
  ['Aeropuerto', [{ mode: 'airport', routes: [] }]],
  ['Autobús Exprés Aeropuerto', [{ mode: 'airport', routes: ['203'] }]],
  ['Cercanías Renfe', [{ mode: 'rail', routes: [] }]],
  ['Estación de tren', [{ mode: 'rail', routes: [] }]],
  ['Autobuses Interurbanos', [{ mode: 'bus', routes: [] }]],
  ['Terminal autobuses nocturnos', [{ mode: 'bus', routes: [] }]],
  ['Autobuses de largo recorrido', [{ mode: 'coach', routes: [] }]],
  // The sections of a line already represent a change of train.
  ['Cambio de tren', []],
]);

/** Reads the operator's services and connections, which exist for metro stations only. */
export function readOperatorDetails(
  filePath: string,
  stations: readonly MappedStation[],
): Map<StationId, OperatorDetails> {
  const records = readJsonFile(
    filePath,
    v.array(
      v.object({
        station_id: textSchema,
        services: v.array(createReferenceCell(FEATURES_BY_LABEL, MODULE_PATH)),
        connections: v.array(createReferenceCell(CONNECTIONS_BY_LABEL, MODULE_PATH)),
      }),
    ),
  );
  const metroStations = stations.filter(({ crtmId }) => crtmId.startsWith(METRO_CRTM_ID_PREFIX));
  return new Map(
    metroStations.map(({ id, operatorId }) => {
      const record = records.find((candidate) => candidate.station_id === operatorId);
      if (!record) {
        throw new Error(`${filePath}: no record with station_id "${operatorId}" (station ${id})`);
      }
      return [id, { features: record.services.flat(), connections: record.connections.flat() }];
    }),
  );
}
