package datafile

import (
	"fmt"
	"math"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"weighpoint/server/internal/geo"
)

// Columns maps header names to field indexes, because publishers add and reorder columns.
type Columns map[string]int

// ParseHeader indexes header, and fails if it lacks one of requiredNames.
func ParseHeader(header []string, requiredNames ...string) (Columns, error) {
	columns := Columns{}
	for index, name := range header {
		columns[strings.TrimPrefix(name, "\ufeff")] = index
	}
	for _, name := range requiredNames {
		if _, exists := columns[name]; !exists {
			return nil, fmt.Errorf("header lacks column %q", name)
		}
	}
	return columns, nil
}

// GetText returns the named field with its whitespace collapsed.
func (c Columns) GetText(fields []string, name string) string {
	return strings.Clone(strings.Join(strings.Fields(fields[c[name]]), " "))
}

// ParseID returns the named field as a non-negative integer.
func (c Columns) ParseID(fields []string, name string) (int32, error) {
	id, err := strconv.ParseInt(fields[c[name]], 10, 32)
	if err != nil || id < 0 {
		return 0, fmt.Errorf("%s %q is not a non-negative integer", name, fields[c[name]])
	}
	return int32(id), nil
}

// ParsePoint returns the coordinate in the named fields. Two empty fields give the zero Point.
func (c Columns) ParsePoint(fields []string, latName, lonName string) (geo.Point, error) {
	latText, lonText := fields[c[latName]], fields[c[lonName]]
	if latText == "" && lonText == "" {
		return geo.Point{}, nil
	}
	lat, err := parseDegrees(latName, latText, 90)
	if err != nil {
		return geo.Point{}, err
	}
	lon, err := parseDegrees(lonName, lonText, 180)
	return geo.Point{Lat: lat, Lon: lon}, err
}

// CheckEncoding fails for a field that PostgreSQL cannot store as text.
func CheckEncoding(fields []string) error {
	index := slices.IndexFunc(fields, func(field string) bool {
		return !utf8.ValidString(field) || strings.ContainsRune(field, 0)
	})
	if index >= 0 {
		return fmt.Errorf("field %d is not UTF-8 text", index+1)
	}
	return nil
}

func parseDegrees(name, text string, limit float64) (float64, error) {
	degrees, err := strconv.ParseFloat(text, 64)
	if err != nil || math.IsNaN(degrees) || math.Abs(degrees) > limit {
		return 0, fmt.Errorf("%s %q is not a number from -%g to %g", name, text, limit, limit)
	}
	return degrees, nil
}
