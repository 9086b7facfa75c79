paths:
  /map/ramps:
    get:
      operationId: getRampLayer
      summary: List the public boat ramps in a box
      description: Ramps that would overlap at the zoom are returned as one cluster.
      tags: [map]
      x-access: proOrLapsed
      parameters:
        - $ref: '#/components/parameters/West'
        - $ref: '#/components/parameters/South'
        - $ref: '#/components/parameters/East'
        - $ref: '#/components/parameters/North'
        - $ref: '#/components/parameters/Zoom'
      responses:
        '200':
          description: The layer inside the box.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RampLayer' }
        default: { $ref: '#/components/responses/Problem' }
  /map/waterways:
    get:
      operationId: getWaterwayLayer
      summary: List the shorelines and river courses in a box
      description: Shapes are simplified for the zoom and clipped to the box.
      tags: [map]
      x-access: proOrLapsed
      parameters:
        - $ref: '#/components/parameters/West'
        - $ref: '#/components/parameters/South'
        - $ref: '#/components/parameters/East'
        - $ref: '#/components/parameters/North'
        - $ref: '#/components/parameters/Zoom'
      responses:
        '200':
          description: The layer inside the box.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WaterwayLayer' }
        default: { $ref: '#/components/responses/Problem' }
  /map/temperatures:
    get:
      operationId: getTemperatureLayer
      summary: List the community water temperatures in a box
      description: The median of the public readings of the past 24 hours in each 5 km cell.
      tags: [map]
      x-access: proOrLapsed
      parameters:
        - $ref: '#/components/parameters/West'
        - $ref: '#/components/parameters/South'
        - $ref: '#/components/parameters/East'
        - $ref: '#/components/parameters/North'
        - $ref: '#/components/parameters/Zoom'
      responses:
        '200':
          description: The layer inside the box.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TemperatureLayer' }
        default: { $ref: '#/components/responses/Problem' }
components:
  parameters:
    West: { name: west, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
    South: { name: south, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
    East: { name: east, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
    North: { name: north, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
    Zoom:
      name: zoom
      in: query
      required: true
      description: Web Mercator zoom with 512-point tiles. It is lowered if the box would exceed 2,560 points at that zoom.
      schema: { type: integer, minimum: 0, maximum: 22 }
  schemas:
    RampLayer:
      type: object
      required: [ramps, clusters]
      properties:
        ramps:
          type: array
          items: { $ref: '#/components/schemas/Ramp' }
        clusters:
          type: array
          items: { $ref: '#/components/schemas/RampCluster' }
    Ramp:
      type: object
      required: [id, name, waterName, lat, lon]
      properties:
        id: { type: integer }
        name: { type: string, nullable: true }
        waterName: { type: string, nullable: true }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
    RampCluster:
      type: object
      required: [rampCount, lat, lon]
      properties:
        rampCount: { type: integer }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
    WaterwayLayer:
      type: object
      required: [areas, lines]
      properties:
        areas:
          description: The coordinates of a GeoJSON MultiPolygon.
          type: array
          items:
            type: array
            items: { $ref: '#/components/schemas/PositionList' }
        lines:
          description: The coordinates of a GeoJSON MultiLineString.
          type: array
          items: { $ref: '#/components/schemas/PositionList' }
    PositionList:
      type: array
      items:
        description: Longitude, then latitude.
        type: array
        items: { type: number, format: double }
    TemperatureLayer:
      type: object
      required: [cells]
      properties:
        cells:
          type: array
          items: { $ref: '#/components/schemas/TemperatureCell' }
    TemperatureCell:
      type: object
      required: [lat, lon, waterTempF, readingCount, latestReadingAt]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        waterTempF: { type: number, format: double }
        readingCount: { type: integer, description: One reading for each trip. }
        latestReadingAt: { type: string, format: date-time }
