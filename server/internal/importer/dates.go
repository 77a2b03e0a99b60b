package importer

import (
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"

	"tagstead/server/api"
	"tagstead/server/internal/terms"
)

var (
	// Three numbers or month names, and then optionally a time, which is dropped.
	datePattern = regexp.MustCompile(`(?i)^(\d{1,4}|\pL+)(?:st|nd|rd|th|er)?(?: de |[-/., ]+)` +
		`(\d{1,2}|\pL+)(?:st|nd|rd|th)?(?: de |[-/., ]+)(\d{1,4})\.?(?:(?:T|,? +)\d{1,2}:\d\d.*)?$`)
	compactDatePattern = regexp.MustCompile(`^(\d{4})(\d\d)(\d\d)$`)
)

// parseDate returns text as YYYY-MM-DD. order applies only when day and month are numbers before the year.
func parseDate(text string, order api.DateOrder) (day string, ok bool) {
	parts := datePattern.FindStringSubmatch(text)
	if parts == nil {
		parts = compactDatePattern.FindStringSubmatch(text)
	}
	if parts == nil {
		return "", false
	}
	first, second, third := parts[1], parts[2], parts[3]
	switch {
	case !isDigits(first):
		return formatDay(third, first, second)
	case len(first) == 4:
		return formatDay(first, second, third)
	case !isDigits(second) || order == api.DateOrderDayFirst:
		return formatDay(third, second, first)
	default:
		return formatDay(third, first, second)
	}
}

func formatDay(year, month, day string) (string, bool) {
	if !isDigits(month) {
		month, _ = terms.Month.FindKey(month)
	}
	layout := "2006-1-2"
	if len(year) == 2 {
		layout = "06-1-2"
	}
	date, err := time.Parse(layout, fmt.Sprintf("%s-%s-%s", year, month, day))
	return date.Format(time.DateOnly), err == nil
}

// parseSerialDate reads the number of days by which a spreadsheet stores a date. It accepts the years 1927 to 2173,
// so that a year or a small count in a date column is refused.
func parseSerialDate(text string, isDate1904 bool) (day string, ok bool) {
	days, err := strconv.ParseFloat(text, 64)
	if err != nil || !(days >= 10_000 && days < 100_000) {
		return "", false
	}
	epoch := time.Date(1899, time.December, 30, 0, 0, 0, 0, time.UTC)
	if isDate1904 {
		epoch = time.Date(1904, time.January, 1, 0, 0, 0, 0, time.UTC)
	}
	return epoch.AddDate(0, 0, int(days)).Format(time.DateOnly), true
}

func isDigits(text string) bool {
	return text != "" && strings.Trim(text, "0123456789") == ""
}
