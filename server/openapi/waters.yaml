paths:
  /waters:
    get:
      operationId: searchWaters
      summary: Search waters by name, or list those nearest to a coordinate
      description: Requires either `q`, or both `lat` and `lon`. With `q`, the best-known match comes first.
      tags: [waters]
      x-access: guest
      parameters:
        - { name: q, in: query, schema: { type: string, maxLength: 100 } }
        - { name: lat, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lon, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The matches, best first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WaterList' }
        default: { $ref: '#/components/responses/Problem' }
  /waters/popular:
    get:
      operationId: listPopularWaters
      summary: List the best-known waters, one for each state
      tags: [waters]
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: The waters, best known first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WaterList' }
        default: { $ref: '#/components/responses/Problem' }
  /waters/{id}:
    get:
      operationId: getWater
      summary: Get one water
      tags: [waters]
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/WaterId'
      responses:
        '200':
          description: The water.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Water' }
        default: { $ref: '#/components/responses/Problem' }
  /waters/{id}/reaches:
    get:
      operationId: listWaterReaches
      summary: List the gauged reaches of a river, or the tide stations of a bay or ocean
      description: For a reach, lists all reaches of its parent, itself included. Empty for most waters.
      tags: [waters]
      x-access: guest
      parameters:
        - $ref: '#/components/parameters/WaterId'
      responses:
        '200':
          description: The reaches; those of a river from upstream to downstream.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WaterList' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    WaterType:
      type: string
      enum: [lake, river, bay, inlet, ocean]
    WaterSummary:
      type: object
      required: [id, name, type, state, lat, lon]
      properties:
        id: { type: string, example: gnis-1388620 }
        name: { type: string }
        type: { $ref: '#/components/schemas/WaterType' }
        state: { type: string, description: Two-letter postal code. }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
    Water:
      type: object
      required: [id, name, type, state, county, lat, lon, parentId, gaugeSiteId, tideStationId]
      properties:
        id: { type: string, example: gnis-1388620 }
        name: { type: string }
        type: { $ref: '#/components/schemas/WaterType' }
        state: { type: string, description: Two-letter postal code. }
        county:
          { type: string, nullable: true, description: 'The name without "County", "Parish" or "Borough".' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        parentId: { type: string, nullable: true, description: The water of which this one is a reach. }
        gaugeSiteId: { type: string, nullable: true, description: The USGS gauge that defines this reach. }
        tideStationId:
          { type: string, nullable: true, description: The CO-OPS station that defines this reach. }
        alias:
          {
            type: string,
            description: A former or popular name; present on a few waters.,
            example: Lake Ontario,
          }
        distanceKm: { type: number, format: double, description: Present only in a search by coordinate. }
    WaterList:
      type: object
      required: [waters]
      properties:
        waters:
          type: array
          items: { $ref: '#/components/schemas/Water' }
