package tournament_test

import (
	"fmt"
	"testing"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/expect"
	"weighpoint/server/test/tournamenttest"
)

func TestResultsCSVIsWrittenForExcel(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	event.AddTeam(`Peña, "Jr"`, 3.0625, 2)
	event.AddTeam("=SUM(A1)", 1.5)

	response := host.Server.Guest().Get(event.Path + "/results.csv")

	expect.Equal(
		t,
		"\uFEFFPlace,Team,Boat,Status,Guest,Fish,Big fish (lb),Penalty (lb),Net weight (lb),Bonus,Points\r\n"+
			"1,\"Peña, \"\"Jr\"\"\",1,Weighed,No,2,3.0625,0.00,5.0625,0,151\r\n"+
			"2,'=SUM(A1),2,Weighed,No,1,1.50,0.00,1.50,0,149\r\n",
		string(response.Body),
	)
	expect.Equal(t, "attachment; filename=spring-open-results.csv", response.Header.Get("Content-Disposition"))
}

func TestStandingsCSVHasAColumnPerEvent(t *testing.T) {
	host := startHost(t)
	season := host.CreateSeason(nil)
	first, second := season.CreateEvent(tournamenttest.WithName("+1 Open")), season.CreateEvent()
	first.AddTeam("A", 3)
	first.AddTeam("@B", 2)
	second.AddTeam("A", 4)
	host.Put(season.Path, contract.SeriesInput{Name: season.Name, Year: season.Year, BestEventCount: new(1)})

	response := host.Server.Guest().Get(season.Path + "/standings.csv")

	expect.Equal(t, "\uFEFFPlace,Team,Points,Weight (lb),Wins,Dropped points,Adjustment,Adjustment reason,"+
		fmt.Sprintf("'+1 Open (%s),Spring Open (%s)\r\n", first.Date, second.Date)+
		"1,A,151,7.00,0,151,0,,151,151\r\n"+
		"2,'@B,149,2.00,0,0,0,,149,\r\n", string(response.Body))
}
