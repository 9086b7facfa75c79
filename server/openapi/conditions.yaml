paths:
  /waters/{id}/conditions:
    get:
      operationId: getWaterConditions
      summary: Get the current conditions of a water
      description: |
        When a provider fails, its block is the last snapshot, marked `isFallback`. A block with no snapshot is null
        and listed in `unavailableBlocks`. The status is 503 when every requested block is unavailable.
      tags: [conditions]
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/WaterId'
        - $ref: '#/components/parameters/ConditionsBlockFilter'
      responses:
        '200':
          description: The requested blocks.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conditions' }
        default: { $ref: '#/components/responses/Problem' }
  /conditions:
    get:
      operationId: getPointConditions
      summary: Get the conditions at a point, now or at a past time
      description: Coordinates are rounded to 0.01 degrees. Failures are reported as in `getWaterConditions`.
      tags: [conditions]
      x-access: guest
      parameters:
        - name: lat
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Latitude' }
        - name: lon
          in: query
          required: true
          schema: { $ref: '#/components/schemas/Longitude' }
        - name: waterId
          in: query
          description: The water that holds the point. Its type selects the gauge and decides whether there are tides.
          schema: { type: string, maxLength: 64 }
        - name: observedAt
          in: query
          description: A past time. Values come from provider history and are null where it has none.
          schema: { type: string, format: date-time }
        - $ref: '#/components/parameters/ConditionsBlockFilter'
      responses:
        '200':
          description: The requested blocks.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Conditions' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    ConditionsBlockFilter:
      name: block
      in: query
      description: The only block to load; all three when omitted.
      schema: { $ref: '#/components/schemas/ConditionsBlock' }
  schemas:
    ConditionsBlock:
      type: string
      enum: [water, weather, tides]
    Conditions:
      type: object
      description: A block is null when it was not requested or is unavailable.
      required: [water, weather, tides, unavailableBlocks]
      properties:
        water: { nullable: true, allOf: [{ $ref: '#/components/schemas/WaterConditions' }] }
        weather: { nullable: true, allOf: [{ $ref: '#/components/schemas/WeatherConditions' }] }
        tides: { nullable: true, allOf: [{ $ref: '#/components/schemas/TideConditions' }] }
        unavailableBlocks:
          type: array
          items: { $ref: '#/components/schemas/ConditionsBlock' }
    MeasuringStation:
      type: object
      required: [id, name, distanceKm]
      properties:
        id: { type: string }
        name: { type: string }
        distanceKm: { type: number, format: double }
    Trend:
      type: string
      enum: [rising, steady, falling]
    WaterConditions:
      type: object
      required:
        - fetchedAt
        - isFallback
        - gauge
        - readingAt
        - levelFt
        - levelAt
        - levelKind
        - levelTrend
        - levelHistory
        - flowCfs
        - flowAt
        - waterTempF
        - waterTempAt
        - waterTempStation
      properties:
        fetchedAt: { type: string, format: date-time }
        isFallback: { type: boolean, description: The provider failed and this is the last snapshot. }
        gauge:
          description: Null when no gauge within 25 km is active. `waterTempF` can still have a value.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/MeasuringStation' }]
        readingAt:
          {
            type: string,
            format: date-time,
            nullable: true,
            description: The time of the gauge's newest row.,
          }
        levelFt: { type: number, format: double, nullable: true }
        levelAt: { type: string, format: date-time, nullable: true }
        levelKind: { $ref: '#/components/schemas/LevelKind' }
        levelTrend: { nullable: true, allOf: [{ $ref: '#/components/schemas/Trend' }] }
        levelHistory:
          type: array
          description: Up to seven days, hourly, oldest first. Hours without a value are omitted.
          items: { $ref: '#/components/schemas/LevelSample' }
        flowCfs:
          { type: number, format: double, nullable: true, description: Negative when the flow is reversed. }
        flowAt: { type: string, format: date-time, nullable: true }
        waterTempF: { type: number, format: double, nullable: true }
        waterTempAt: { type: string, format: date-time, nullable: true }
        waterTempStation:
          description: The NOAA station that supplied `waterTempF`; null when the gauge did.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/MeasuringStation' }]
    LevelKind:
      type: string
      description: Height on the gauge, or elevation of the surface above a datum.
      enum: [gaugeHeight, elevation]
    LevelSample:
      type: object
      required: [time, levelFt]
      properties:
        time: { type: string, format: date-time }
        levelFt: { type: number, format: double }
    WeatherConditions:
      type: object
      description: Every value is null where the weather service has no coverage.
      required:
        - fetchedAt
        - isFallback
        - airTempF
        - windMph
        - windDirection
        - pressureHpa
        - pressureTrend
        - sky
        - skyKind
        - alerts
      properties:
        fetchedAt: { type: string, format: date-time }
        isFallback: { type: boolean, description: The provider failed and this is the last snapshot. }
        airTempF: { type: number, format: double, nullable: true }
        windMph: { type: number, format: double, nullable: true, description: A whole number. }
        windDirection:
          { type: string, nullable: true, description: The compass point the wind blows from., example: SW }
        pressureHpa: { type: number, format: double, nullable: true }
        pressureTrend: { nullable: true, allOf: [{ $ref: '#/components/schemas/Trend' }] }
        sky: { type: string, nullable: true, example: Partly sunny }
        skyKind: { nullable: true, allOf: [{ $ref: '#/components/schemas/SkyKind' }] }
        alerts:
          type: array
          nullable: true
          description: Active warnings, watches and advisories, most severe first. Null when they could not be checked.
          items: { $ref: '#/components/schemas/WeatherAlert' }
    SkyKind:
      type: string
      enum: [clear, partlyCloudy, cloudy, fog, rain, snow, thunderstorm]
    WeatherAlert:
      type: object
      required: [id, event, level, description, instruction, endsAt]
      properties:
        id: { type: string }
        event: { type: string, example: Small Craft Advisory }
        level: { $ref: '#/components/schemas/WeatherAlertLevel' }
        description: { type: string }
        instruction: { type: string, nullable: true }
        endsAt: { type: string, format: date-time, nullable: true }
    WeatherAlertLevel:
      type: string
      enum: [warning, watch, advisory]
    TideConditions:
      type: object
      required: [fetchedAt, isFallback, station, events]
      properties:
        fetchedAt: { type: string, format: date-time }
        isFallback: { type: boolean, description: The provider failed and this is the last snapshot. }
        station:
          description: Null when the water has no tides.
          nullable: true
          allOf: [{ $ref: '#/components/schemas/MeasuringStation' }]
        events:
          type: array
          description: Highs and lows from two days before until eight days after the requested time, oldest first.
          items: { $ref: '#/components/schemas/TideEvent' }
    TideEvent:
      type: object
      required: [time, type, heightFt]
      properties:
        time: { type: string, format: date-time }
        type: { $ref: '#/components/schemas/TideType' }
        heightFt: { type: number, format: double, description: Above mean lower low water. }
    TideType:
      type: string
      enum: [H, L]
