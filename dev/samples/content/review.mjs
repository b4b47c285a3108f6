// Acceptance check 4 needs the word "budget" on pages 2 and 5 only.
export default {
  organization: 'Riverside Library',
  title: 'Annual Review 2026',
  subtitle: 'Our first year on the river bank',
  chapters: [
    {
      title: 'The year in brief',
      sections: [
        [
          'Opening the doors',
          'Riverside Library opened in February, on time and within its budget. By December more than three hundred thousand people had come in to borrow, study, meet or simply sit by the window.',
        ],
        [
          'Who came',
          'One visitor in three had never held a library card. Evening hours drew commuters from the station, and Saturday story time filled the ground floor every week.',
        ],
      ],
      chart: {
        title: 'Visits, in thousands',
        values: {Spring: 64, Summer: 88, Autumn: 79, Winter: 83},
      },
    },
    {
      title: 'Collections',
      sections: [
        [
          'Printed books',
          'We opened with sixty thousand volumes and added nine thousand more, half of them at the request of readers. Picture books left the shelves fastest.',
        ],
        [
          'Digital lending',
          'Loans of electronic books and audiobooks rose in every season. Long waiting lists remain the most common complaint, and shortening them is our first task.',
        ],
      ],
      chart: {
        title: 'Loans, in thousands',
        values: {
          Children: 142,
          Fiction: 118,
          Science: 54,
          History: 47,
          Digital: 73,
        },
      },
    },
    {
      title: 'Programmes',
      sections: [
        [
          'Reading together',
          'Twenty-six reading circles now meet here. The oldest member is ninety-one and the youngest is seven, and both have strong views on endings.',
        ],
        [
          'Learning new skills',
          'Volunteers gave one-to-one help with phones, forms and ticket machines. Several of the first learners have come back as tutors.',
        ],
      ],
      chart: {
        title: 'Events held',
        values: {Stories: 96, Circles: 212, Lectures: 38, Tutoring: 174},
      },
    },
    {
      title: 'Finance',
      sections: [
        [
          'Spending',
          'Staff and collections took three quarters of the budget. Solar panels on the roof kept the cost of running the building below our estimate.',
        ],
        [
          'Gifts and grants',
          'Local firms paid for the reading garden, and a regional grant will cover home delivery for the next two years.',
        ],
      ],
      chart: {
        title: 'Share of spending, in percent',
        values: {Staff: 52, Collections: 23, Building: 15, Events: 10},
      },
    },
    {
      title: 'The year ahead',
      sections: [
        [
          'Longer hours',
          'From March we will stay open until eight on Saturdays, and the study hall will open early during examination weeks.',
        ],
        [
          'A neighbourhood archive',
          'We are collecting photographs, maps and memories of the river district. The first exhibition opens in September.',
        ],
      ],
      chart: {
        title: 'Items promised to the archive',
        values: {Photos: 820, Letters: 310, Maps: 95, Interviews: 140},
      },
    },
  ],
};
