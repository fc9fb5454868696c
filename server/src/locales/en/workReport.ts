export const workReport = {
  title: "Work report",
  fileName: "work-report-{{number}}-{{date}}.pdf",
  customer: "Customer",
  visit: "Visit",
  technician: "Technician",
  workDone: "Work done",
  parts: "Parts used",
  photos: "Photos",
  signature: "Customer's signature",
  outcomes: {
    done: "Job done",
    return_needed: "Return visit needed",
    quote_to_follow: "Quote to follow",
  },
}
