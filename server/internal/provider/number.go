package provider

import (
	"math"
	"strconv"
	"strings"
)

// ParseNumber reads a decimal string. It returns nil for anything but a finite number.
func ParseNumber(text string) *float64 {
	number, err := strconv.ParseFloat(strings.TrimSpace(text), 64)
	if err != nil || math.IsNaN(number) || math.IsInf(number, 0) {
		return nil
	}
	return &number
}

// ConvertToFahrenheit converts degrees Celsius, rounding to one decimal.
func ConvertToFahrenheit(celsius float64) float64 {
	return math.Round(celsius*18+320) / 10
}
