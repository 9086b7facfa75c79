package hydrography

import (
	"cmp"
	"context"
	"fmt"
	"net/url"
	"slices"
	"strconv"

	"github.com/cenkalti/backoff/v5"
	"golang.org/x/sync/errgroup"

	"weighpoint/server/internal/geo"
	"weighpoint/server/internal/provider/datafile"
)

const (
	// Full pages of 2,000 polygons time out.
	pageSize           = 500
	maxPageCount       = 200
	maxAttemptCount    = 3
	concurrentRequests = 4
	// About 20 m: the service simplifies before it sends.
	toleranceDegrees = "0.0002"
)

// Services holds the base URLs of the two ArcGIS services.
type Services struct {
	WaterbodyURL string
	FlowlineURL  string
}

type layer struct {
	url, where, fields string
}

// Fetch reads the lakes, bays and larger rivers that touch any of boxes. Large boxes time out; 2 degrees works.
func (s Services) Fetch(ctx context.Context, boxes []geo.Box) ([]Waterway, error) {
	layers := []layer{
		// Lakes, reservoirs and estuaries; then wide rivers and bays; then river centre lines.
		{datafile.Join(s.WaterbodyURL, "12"), "FTYPE IN (390, 436, 493) AND AREASQKM >= 1", "PERMANENT_IDENTIFIER"},
		{datafile.Join(s.WaterbodyURL, "9"), "FTYPE IN (312, 460) AND AREASQKM >= 5", "PERMANENT_IDENTIFIER"},
		{datafile.Join(s.FlowlineURL, "50"), "streamorder >= 6", "id3dhp,levelpath,hydrosequence"},
	}
	results := make([][]feature, len(boxes)*len(layers))
	group, groupCtx := errgroup.WithContext(ctx)
	group.SetLimit(concurrentRequests)
	for index := range results {
		group.Go(func() (err error) {
			results[index], err = layers[index%len(layers)].fetchFeatures(groupCtx, boxes[index/len(layers)])
			return err
		})
	}
	if err := group.Wait(); err != nil {
		return nil, err
	}
	return convertFeatures(removeRepeatedFeatures(slices.Concat(results...))), nil
}

// removeRepeatedFeatures keeps one copy of a feature that touches several boxes.
func removeRepeatedFeatures(features []feature) []feature {
	seenIDs := map[string]bool{}
	return slices.DeleteFunc(features, func(feature feature) bool {
		id := cmp.Or(feature.Properties.NHDID, feature.Properties.FlowlineID)
		isRepeated := seenIDs[id]
		seenIDs[id] = id != ""
		return isRepeated
	})
}

func (l layer) fetchFeatures(ctx context.Context, box geo.Box) ([]feature, error) {
	var features []feature
	for range maxPageCount {
		page, err := backoff.Retry(ctx, func() (featureCollection, error) {
			return l.fetchPage(ctx, box, len(features))
		}, backoff.WithMaxTries(maxAttemptCount))
		if err != nil {
			return nil, fmt.Errorf("query %s in %+v: %w", l.url, box, err)
		}
		features = append(features, page.Features...)
		if !page.IsPartial && !page.Properties.IsPartial {
			return features, nil
		}
	}
	return nil, fmt.Errorf("query %s in %+v: more than %d pages", l.url, box, maxPageCount)
}

func (l layer) fetchPage(ctx context.Context, box geo.Box, offset int) (featureCollection, error) {
	query := url.Values{
		"f":                  {"geojson"},
		"where":              {l.where},
		"outFields":          {l.fields},
		"geometry":           {fmt.Sprintf("%g,%g,%g,%g", box.West, box.South, box.East, box.North)},
		"geometryType":       {"esriGeometryEnvelope"},
		"spatialRel":         {"esriSpatialRelIntersects"},
		"inSR":               {"4326"},
		"outSR":              {"4326"},
		"returnGeometry":     {"true"},
		"returnZ":            {"false"},
		"maxAllowableOffset": {toleranceDegrees},
		"resultOffset":       {strconv.Itoa(offset)},
		"resultRecordCount":  {strconv.Itoa(pageSize)},
	}
	content, err := datafile.Read(ctx, l.url+"/query?"+query.Encode())
	if err != nil {
		return featureCollection{}, err
	}
	return parseCollection(content)
}
