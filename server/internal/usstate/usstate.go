// Package usstate lists the US states and territories.
package usstate

import "strings"

// State is a state, a territory or the District of Columbia.
type State struct {
	Code string // Postal code.
	FIPS string
	Name string
}

// All holds every State.
var All = []State{
	{"AL", "01", "Alabama"},
	{"AK", "02", "Alaska"},
	{"AZ", "04", "Arizona"},
	{"AR", "05", "Arkansas"},
	{"CA", "06", "California"},
	{"CO", "08", "Colorado"},
	{"CT", "09", "Connecticut"},
	{"DE", "10", "Delaware"},
	{"DC", "11", "District of Columbia"},
	{"FL", "12", "Florida"},
	{"GA", "13", "Georgia"},
	{"HI", "15", "Hawaii"},
	{"ID", "16", "Idaho"},
	{"IL", "17", "Illinois"},
	{"IN", "18", "Indiana"},
	{"IA", "19", "Iowa"},
	{"KS", "20", "Kansas"},
	{"KY", "21", "Kentucky"},
	{"LA", "22", "Louisiana"},
	{"ME", "23", "Maine"},
	{"MD", "24", "Maryland"},
	{"MA", "25", "Massachusetts"},
	{"MI", "26", "Michigan"},
	{"MN", "27", "Minnesota"},
	{"MS", "28", "Mississippi"},
	{"MO", "29", "Missouri"},
	{"MT", "30", "Montana"},
	{"NE", "31", "Nebraska"},
	{"NV", "32", "Nevada"},
	{"NH", "33", "New Hampshire"},
	{"NJ", "34", "New Jersey"},
	{"NM", "35", "New Mexico"},
	{"NY", "36", "New York"},
	{"NC", "37", "North Carolina"},
	{"ND", "38", "North Dakota"},
	{"OH", "39", "Ohio"},
	{"OK", "40", "Oklahoma"},
	{"OR", "41", "Oregon"},
	{"PA", "42", "Pennsylvania"},
	{"RI", "44", "Rhode Island"},
	{"SC", "45", "South Carolina"},
	{"SD", "46", "South Dakota"},
	{"TN", "47", "Tennessee"},
	{"TX", "48", "Texas"},
	{"UT", "49", "Utah"},
	{"VT", "50", "Vermont"},
	{"VA", "51", "Virginia"},
	{"WA", "53", "Washington"},
	{"WV", "54", "West Virginia"},
	{"WI", "55", "Wisconsin"},
	{"WY", "56", "Wyoming"},
	{"AS", "60", "American Samoa"},
	{"GU", "66", "Guam"},
	{"MP", "69", "Commonwealth of the Northern Mariana Islands"},
	{"PR", "72", "Puerto Rico"},
	{"VI", "78", "United States Virgin Islands"},
}

// FindCode returns the postal code of the state with the given postal code, FIPS code or name, or "" if there is none.
func FindCode(identifier string) string {
	for _, state := range All {
		if strings.EqualFold(identifier, state.Code) || identifier == state.FIPS ||
			strings.EqualFold(identifier, state.Name) {
			return state.Code
		}
	}
	return ""
}

// ListCodesByNamePrefix returns the postal codes of the states whose name starts with prefix, ignoring case.
func ListCodesByNamePrefix(prefix string) []string {
	var codes []string
	for _, state := range All {
		if len(prefix) <= len(state.Name) && strings.EqualFold(state.Name[:len(prefix)], prefix) {
			codes = append(codes, state.Code)
		}
	}
	return codes
}
